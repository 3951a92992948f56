import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isChoice } from '../../domain/questions';
import { helpOptionIds } from '../../domain/tally';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { SearchField } from '../ui/SearchField';
import { SEARCH_FROM } from './views';
import { wordRespondents } from './wording';

const asPill = ({ id, label }) => ({ value: id, label });

function AnswerFilter({ post, view, onChange }) {
  const { t } = useTranslation();
  const choices = post.questions.filter(isChoice);
  const [questionId, setQuestionId] = useState();
  const question =
    choices.find(({ options }) => options.some(({ id }) => id === view.optionId)) ??
    choices.find(({ id }) => id === questionId) ??
    choices[0];
  const helpIds = helpOptionIds(post);
  // Where one option means "needs help", that option is the filter.
  const gathersHelp = helpIds.length > 1 || (helpIds.length > 0 && choices.length > 1);
  const isSafety = post.type === 'safety';
  const commented = { value: 'commented', label: t('results.commented') };

  function chooseQuestion(id) {
    setQuestionId(id);
    if (view.optionId) onChange(undefined);
  }
  if (!question) return null;
  return (
    <>
      {choices.length > 1 && (
        <Pills
          label={t('results.question')}
          options={choices.map(asPill)}
          value={question.id}
          onChange={chooseQuestion}
        />
      )}
      <Pills
        wrap={isSafety}
        label={t('results.filter')}
        options={[
          { value: undefined, label: t('common.all') },
          gathersHelp && { value: 'needsHelp', label: t('safetyCheck.anyHelp') },
          isSafety && commented,
          ...question.options.map(asPill),
          !isSafety && commented,
        ].filter(Boolean)}
        value={view.optionId ?? ['commented', 'needsHelp'].find((name) => view[name])}
        onChange={onChange}
      />
    </>
  );
}

/** What narrows a list of people. `chosen` and `view` are those of views.js. */
export function ListFilters({ post, tally, view, chosen, onChoose }) {
  const { t } = useTranslation();
  const onPaper = tally?.withoutAccount.waiting ?? 0;
  return (
    <>
      {view.list === 'responses' && (
        <AnswerFilter post={post} view={view} onChange={(answer) => onChoose({ answer })} />
      )}
      {view.list === 'non-responders' && (onPaper > 0 || chosen.onPaper) && (
        <Pills
          wrap
          label={t('fields.show')}
          options={[
            { value: false, label: t('common.all') },
            {
              value: true,
              // The count is of the whole post.
              label: chosen.group
                ? t('followUp.onPaper')
                : t('followUp.needPaper', { respondents: wordRespondents(t, post, onPaper) }),
            },
          ]}
          value={Boolean(chosen.onPaper)}
          onChange={(isChosen) => onChoose({ onPaper: isChosen })}
        />
      )}
      {chosen.group && (
        <View className="flex-row">
          <Button
            small
            variant="tinted"
            icon="close"
            label={t('results.onlyGroup', { group: chosen.group.name })}
            onPress={() => onChoose({ group: undefined })}
          />
        </View>
      )}
      {(tally?.audienceSize >= SEARCH_FROM || view.search) && (
        <SearchField label={t('results.search')} onSearch={(search) => onChoose({ search })} />
      )}
    </>
  );
}
