import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '../../../components/common/ErrorState';
import { JobCard } from '../../../components/common/JobCard';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import type { JobSearchResult } from '../../../db/jobQueries';
import { getShortAddress } from '../../../domain/geo/shortAddress';
import type { JobSummary } from '../../../domain/job/types';
import { SearchBar } from '../components/SearchBar';
import { styles } from './JobSearchScreen.styles';

interface JobSearchScreenViewProps {
  text: string;
  status: 'pending' | 'error' | 'success';
  results: JobSearchResult[];
  actions: {
    setText: (text: string) => void;
    openJob: (job: JobSummary) => void;
    openJobMenu: (job: JobSummary) => void;
    retrySearch: () => void;
    goBack: () => void;
  };
}

export function JobSearchScreenView({
  text,
  status,
  results,
  actions,
}: JobSearchScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const emptyKind = text.trim() === '' ? 'idle' : 'empty';

  function renderResult({ job, matchedPlace }: JobSearchResult): ReactElement {
    return (
      <View style={styles.result}>
        <JobCard
          job={job}
          dateLabel="month"
          caption={
            matchedPlace &&
            t('jobs.search.match', {
              place: joinDetails(
                [matchedPlace.label, getShortAddress(matchedPlace)],
                ', ',
              ),
            })
          }
          onPress={() => actions.openJob(job)}
          onOpenMenu={() => actions.openJobMenu(job)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <SearchBar
        label={t('jobs.search.label')}
        placeholder={t('jobs.search.placeholder')}
        text={text}
        onChangeText={actions.setText}
        onBack={actions.goBack}
      />
      {results.length > 0 ? (
        <FlashList
          data={results}
          keyExtractor={result => result.job.id}
          renderItem={({ item }) => renderResult(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScreenContent>
          {status === 'pending' && <ListSkeleton />}
          {status === 'error' && <ErrorState onRetry={actions.retrySearch} />}
          {status === 'success' && (
            <EmptyState
              icon={faMagnifyingGlass}
              title={t(`jobs.search.${emptyKind}Title`)}
              message={t(`jobs.search.${emptyKind}Message`)}
            />
          )}
        </ScreenContent>
      )}
    </Screen>
  );
}
