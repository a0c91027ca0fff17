import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { JobList } from '@/components/jobs/job-list';
import { Button } from '@/components/shared/button';
import { IconButton } from '@/components/shared/icon-button';
import { LoadFailure } from '@/components/shared/load-failure';
import { LoadingIndicator } from '@/components/shared/loading-indicator';
import { MessagePanel } from '@/components/shared/message-panel';
import { Screen } from '@/components/shared/screen';
import { TextField } from '@/components/shared/text-field';
import { useJobList } from '@/hooks/use-job-list';
import type { StackNavigation } from '@/types/navigation';

export function JobsScreen(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const { headers, summaries, failureMessage, reloadJobs, loadNextPage } = useJobList(query ?? '');
  const jobCount = headers?.length ?? 0;
  const activeCount = headers?.filter((job) => job.status === 'active').length ?? 0;
  const newJobProps = { label: 'New job', icon: Plus, onPress: () => navigation.navigate('JobEditor', {}) };

  function renderBody(): ReactNode {
    if (failureMessage)
      return <LoadFailure title="Your jobs didn’t load" message={failureMessage} onRetry={reloadJobs} />;
    if (!summaries) return <LoadingIndicator />;
    if (jobCount === 0) {
      return (
        <MessagePanel
          icon={ClipboardList}
          title="No jobs yet"
          message="Start a job to log rooms, readings and photos, and to export a drying report."
        >
          <Button {...newJobProps} />
        </MessagePanel>
      );
    }
    if (query && summaries.length === 0)
      return (
        <MessagePanel
          icon={Search}
          title="No matching jobs"
          message="Try part of the job’s name or reference."
        />
      );
    return (
      <>
        <JobList jobs={summaries} onEndReached={loadNextPage} onJobDeleted={reloadJobs} />
        <View className="absolute bottom-4 right-4">
          <Button variant="floating" {...newJobProps} />
        </View>
      </>
    );
  }

  if (jobCount === 0) return <Screen title="Jobs">{renderBody()}</Screen>;
  return (
    <Screen
      title="Jobs"
      subtitle={`${activeCount} active · ${jobCount - activeCount} complete`}
      headerActions={
        query === null ? (
          <IconButton label="Search jobs" icon={Search} onPress={() => setQuery('')} />
        ) : (
          <IconButton label="Close search" icon={X} onPress={() => setQuery(null)} />
        )
      }
      headerFooter={
        query !== null && (
          <View className="px-4 pb-3">
            <TextField
              label="Search by name or reference"
              value={query}
              onChangeText={setQuery}
              autoFocus
              autoCorrect={false}
            />
          </View>
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
