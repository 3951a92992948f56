import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemembered } from '../../context/CommunityContext';
import { holdsAnswers, PERSON_COLUMNS, wordingFor } from '../../domain/exports';
import { optionsOf } from '../../domain/questions';
import { ChoiceRow, Toggle } from '../ui/ChoiceRow';
import { Field } from '../ui/TextField';

const USUAL = { added: [], inRosterOrder: false, sheetPerGroup: false, optionColumns: false };

/**
 * How a list of people is laid out: what is `offered` for this table, what is `chosen`, and the export's `params`.
 * A choice is remembered for the community, and sits out wherever it is not offered.
 */
export function useListLayout(post, table, { groups, columns, extraColumns }) {
  const { t } = useTranslation();
  const [remembered, remember] = useRemembered('exportLayout');
  const chosen = { ...USUAL, ...remembered };
  const listsPeople = table !== 'summary' && !post.anonymous;
  const word = wordingFor(t, post);
  const ownColumns = columns.filter((column) => holdsAnswers(table) || PERSON_COLUMNS.includes(column));
  const offered = {
    columns: listsPeople
      ? [...ownColumns.map((id) => ({ id, name: word(`columns.${id}`) })), ...extraColumns]
      : [],
    // Those who have not answered are always in that order.
    inRosterOrder:
      listsPeople && table !== 'unanswered' && (groups.length > 0 || columns.includes('reading')),
    sheetPerGroup: listsPeople && groups.length > 1,
    optionColumns: holdsAnswers(table) && optionsOf(post.questions).length > 0,
  };
  const ifOn = (name, value = true) => (offered[name] && chosen[name] ? value : undefined);
  const addedOf = (ids) => (listsPeople && ids.filter((id) => chosen.added.includes(id)).join()) || undefined;
  return {
    offered,
    chosen,
    choose: (changes) => remember({ ...chosen, ...changes }),
    params: {
      columns: addedOf(ownColumns),
      extraColumnIds: addedOf(extraColumns.map(({ id }) => id)),
      order: ifOn('inRosterOrder', 'roster') ?? ifOn('sheetPerGroup', 'roster'),
      sheetPerGroup: ifOn('sheetPerGroup'),
      optionColumns: ifOn('optionColumns'),
    },
  };
}

export function ListLayout({ layout: { offered, chosen, choose, params } }) {
  const { t } = useTranslation();
  const toggleOf = (name, label, detail) =>
    offered[name] && (
      <Toggle
        label={label}
        detail={detail}
        value={chosen[name]}
        onChange={(isOn) => choose({ [name]: isOn })}
      />
    );
  const toggleColumn = (id) =>
    choose({
      added: chosen.added.includes(id) ? chosen.added.filter((other) => other !== id) : [...chosen.added, id],
    });
  return (
    <>
      {toggleOf('sheetPerGroup', t('exports.sheetPerGroup'), t('exports.sheetPerGroupDetail'))}
      {!params.sheetPerGroup && toggleOf('inRosterOrder', t('exports.rosterOrder'))}
      {offered.columns.length > 0 && (
        <Field label={t('exports.addColumns')}>
          <View role="group" aria-label={t('exports.addColumns')} className="flex-row flex-wrap gap-2">
            {offered.columns.map(({ id, name }) => (
              <View key={id} className="grow basis-[45%]">
                <ChoiceRow
                  small
                  fills
                  multiple
                  label={name}
                  checked={chosen.added.includes(id)}
                  onPress={() => toggleColumn(id)}
                />
              </View>
            ))}
          </View>
        </Field>
      )}
      {toggleOf('optionColumns', t('fields.optionColumns'))}
    </>
  );
}
