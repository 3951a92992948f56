import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { LeaverReview } from './LeaverReview';
import { Outcome } from './Outcome';
import { hasChildren } from './useNewYearDraft';

const namesOf = (t, people) => people.map((person) => person.displayName || t('members.unnamed'));
const inALine = (t, names) => names.join(t('common.separator'));

function Leavers({ preview, draft, change }) {
  const { leavers, spared, children, freedPlaces } = preview;
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const hasReview = leavers.length + spared.length > 0;
  return (
    <Outcome always tone="danger" title="newYear.leaversTitle" names={namesOf(t, leavers)} hideShowAll>
      {spared.length > 0 && <Text variant="caption">{t('newYear.spared', { count: spared.length })}</Text>}
      {freedPlaces > 0 && <Text variant="caption">{t('newYear.freedPlaces', { count: freedPlaces })}</Text>}
      {hasReview && children.leaving.length > 0 && (
        <Text variant="caption">{t('newYear.keepForSibling')}</Text>
      )}
      {hasReview && (
        <Button small variant="tinted" label={t('newYear.review')} onPress={() => setIsReviewing(true)} />
      )}
      {isReviewing && (
        <LeaverReview preview={preview} draft={draft} change={change} onClose={() => setIsReviewing(false)} />
      )}
    </Outcome>
  );
}

function Children({ preview: { children }, draft }) {
  const { t } = useTranslation();
  return (
    <>
      <Outcome tone="danger" title="newYear.leavingChildrenTitle" names={namesOf(t, children.leaving)} />
      <Outcome
        whole
        tone="success"
        title="newYear.movesTitle"
        hint={t('newYear.numbersCleared')}
        names={children.moves.map((move) => t('newYear.countedMove', move))}
      />
      <Outcome
        tone="attention"
        title="newYear.withoutClassTitle"
        hint={t(draft.awaitsRoster ? 'newYear.awaitsRoster' : 'newYear.withoutClassHint')}
        names={namesOf(t, children.withoutClass)}
      />
    </>
  );
}

function Ungrouped({ preview: { archivedGroups, ungrouped, askedCount, movedListedCount }, groups, draft }) {
  const { t } = useTranslation();
  const isFilledByChildren = ({ id }) => groups.some((group) => group.id === id && hasChildren(group));
  const toAssign = archivedGroups.filter(
    (group) => draft.renewGroups && !group.selfJoin && !isFilledByChildren(group),
  );
  const asking = draft.announces ? 'newYear.willAskAndAnnounce' : 'newYear.willAsk';
  return (
    <Outcome
      always
      tone="attention"
      title="newYear.ungroupedTitle"
      hint={t('newYear.ungroupedHint')}
      names={namesOf(t, ungrouped)}
    >
      {movedListedCount > 0 && (
        <Text variant="caption">{t('newYear.movedListed', { count: movedListedCount })}</Text>
      )}
      <Text variant="caption">
        {draft.askToRegroup ? t(asking, { count: askedCount }) : t('newYear.willNotAsk')}
      </Text>
      {toAssign.length > 0 && (
        <Callout
          tone="purple"
          icon="lock-closed"
          text={t('newYear.toAssign', {
            names: inALine(
              t,
              toAssign.map((group) => group.name),
            ),
          })}
        />
      )}
    </Outcome>
  );
}

function LooseEnds({ preview: { invitations, joinLinks, heldPosts }, draft }) {
  const { t } = useTranslation();
  const withGroups = ({ displayName, groupNames }) =>
    t('newYear.withGroups', { name: displayName, groups: inALine(t, groupNames) || t('newYear.nowhere') });
  return (
    <>
      <Outcome tone="danger" title="newYear.endingInvitationsTitle" names={namesOf(t, invitations.ending)} />
      <Outcome
        tone="success"
        title="newYear.lastingInvitationsTitle"
        hint={t('newYear.lastingInvitationsHint')}
        names={invitations.lasting.map(withGroups)}
      />
      <Outcome
        tone={draft.renewGroups ? 'success' : 'danger'}
        title={draft.renewGroups ? 'newYear.lastingCodesTitle' : 'newYear.endingCodesTitle'}
        hint={draft.renewGroups && t('newYear.lastingCodesHint')}
        names={joinLinks.map((link) => link.groupName)}
      />
      <Outcome
        tone="attention"
        title="newYear.heldPostsTitle"
        hint={t('newYear.heldPostsHint')}
        names={heldPosts.map((post) => post.title)}
      />
    </>
  );
}

function InCharge({ preview: { admins, leaders }, draft }) {
  const { t } = useTranslation();
  const stepsDown = draft.retiringAdminIds.includes(useCommunity().profile.id);
  const leaderless = leaders.filter(({ people }) => people.length === 0).map(({ groupName }) => groupName);
  const led = leaders
    .filter(({ people }) => people.length > 0)
    .map(({ groupName, people }) =>
      t('newYear.ledBy', { group: groupName, names: inALine(t, namesOf(t, people)) }),
    );
  return (
    <>
      <Outcome whole tone="purple" title="newYear.adminsTitle" names={namesOf(t, admins)}>
        {stepsDown && <Callout tone="attention" icon="warning" text={t('newYear.youStepDown')} />}
        {stepsDown && draft.awaitsRoster && (
          <Callout tone="attention" icon="warning" text={t('newYear.successorImports')} />
        )}
      </Outcome>
      <Outcome whole always={leaders.length > 0} tone="purple" title="newYear.leadersTitle" names={led}>
        {leaderless.length > 0 && (
          <Text variant="caption">{t('newYear.leaderless', { names: inALine(t, leaderless) })}</Text>
        )}
      </Outcome>
    </>
  );
}

export function NewYearPreview(props) {
  const { t } = useTranslation();
  const { preview, draft } = props;
  return (
    <>
      <Outcome
        always
        whole
        tone="accent"
        title="newYear.archivedTitle"
        hint={t(draft.renewGroups ? 'newYear.willRenew' : 'newYear.willNotRenew')}
        names={preview.archivedGroups.map((group) => group.name)}
      />
      <Leavers {...props} />
      <Children {...props} />
      <Ungrouped {...props} />
      <LooseEnds {...props} />
      <InCharge {...props} />
    </>
  );
}
