import { type ReactElement, useDeferredValue, useState } from 'react';
import { useJobSearch } from '../../../hooks/useJobLookups';
import type { MainScreenProps } from '../../../navigation/types';
import { useJobListMenu } from '../hooks/useJobListMenu';
import { useOpenJob } from '../hooks/useOpenJob';
import { JobSearchScreenView } from './JobSearchScreen.view';

export function JobSearchScreen({
  navigation,
}: MainScreenProps<'JobSearch'>): ReactElement {
  const [text, setText] = useState('');
  const query = useJobSearch(useDeferredValue(text));
  const openJob = useOpenJob();
  const { openJobMenu, jobMenu } = useJobListMenu();
  return (
    <>
      <JobSearchScreenView
        text={text}
        status={query.isPlaceholderData ? 'pending' : query.status}
        results={query.data ?? []}
        actions={{
          setText,
          openJob,
          openJobMenu,
          retrySearch: query.refetch,
          goBack: navigation.goBack,
        }}
      />
      {jobMenu}
    </>
  );
}
