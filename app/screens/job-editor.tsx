import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { JobForm } from '@/components/jobs/job-form';
import { JobLoader } from '@/components/jobs/job-loader';
import { Screen } from '@/components/shared/screen';
import { useServices } from '@/contexts/services';
import { createJob, updateJob } from '@/services/jobs';
import type { ScreenProps } from '@/types/navigation';

export function JobEditorScreen({ route, navigation }: ScreenProps<'JobEditor'>): ReactNode {
  const services = useServices();
  const { jobId } = route.params;

  /** Leads on to the job's first room, with the job itself beneath it in the stack. */
  function openNewJob(newJobId: string): void {
    const params = { jobId: newJobId };
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, -1), { name: 'Job', params }, { name: 'RoomEditor', params }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  if (jobId === undefined) {
    return (
      <Screen title="New job" onBack={navigation.goBack}>
        <JobForm onSave={(fields) => createJob(services, fields)} onSaved={openNewJob} />
      </Screen>
    );
  }
  return (
    <JobLoader jobId={jobId}>
      {({ job }) => (
        <Screen title="Job details" subtitle={job.name} onBack={navigation.goBack}>
          <JobForm
            job={job}
            onSave={(fields) => updateJob(services, jobId, fields)}
            onSaved={navigation.goBack}
          />
        </Screen>
      )}
    </JobLoader>
  );
}
