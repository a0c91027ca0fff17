import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createCardRows } from '@/components/shared/card-rows';
import { ConfirmSheet } from '@/components/shared/confirm-sheet';
import { ElementList } from '@/components/shared/element-list';
import { ListHeading } from '@/components/shared/list-heading';
import { JOB_STATUS_LABELS } from '@/constants/labels';
import { useServices } from '@/contexts/services';
import { formatCount } from '@/domain/units/numbers';
import { useLayout } from '@/hooks/use-layout';
import type { JobSummary } from '@/services/job-list';
import { deleteJob } from '@/services/jobs';
import type { StackNavigation } from '@/types/navigation';
import { JOB_STATUSES } from '@/types/records';

import { JobCard } from './job-card';

export function describeJobDeletion(visitCount: number): string {
  return `The job will be deleted with its ${formatCount(visitCount, 'visit')} and all of its readings and photos. This can’t be undone.`;
}

interface JobListProps {
  jobs: JobSummary[];
  onEndReached: () => void;
  onJobDeleted: () => void;
}

export function JobList({ jobs, onEndReached, onJobDeleted }: JobListProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation<StackNavigation>();
  const { isWide } = useLayout();
  const [jobToDelete, setJobToDelete] = useState<JobSummary | null>(null);

  const sections = JOB_STATUSES.flatMap((status) => {
    const cards = jobs
      .filter((job) => job.status === status)
      .map((job) => (
        <JobCard
          key={job.id}
          job={job}
          onOpen={() => navigation.navigate('Job', { jobId: job.id })}
          onDelete={() => setJobToDelete(job)}
        />
      ));
    return cards.length === 0
      ? []
      : [<ListHeading key={status} text={JOB_STATUS_LABELS[status]} />, ...createCardRows(cards, isWide)];
  });

  async function handleDelete(jobId: string): Promise<void> {
    await deleteJob(services, jobId);
    setJobToDelete(null);
    onJobDeleted();
  }

  return (
    <>
      <ElementList
        elements={[...sections, <View key="floating-button-space" className="h-20" />]}
        onEndReached={onEndReached}
      />
      {jobToDelete && (
        <ConfirmSheet
          title={`Delete “${jobToDelete.name}”?`}
          message={describeJobDeletion(jobToDelete.visitCount)}
          confirmLabel="Delete job"
          onConfirm={() => handleDelete(jobToDelete.id)}
          onCancel={() => setJobToDelete(null)}
        />
      )}
    </>
  );
}
