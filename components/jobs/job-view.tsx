import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/shared/action-bar';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { DeleteButton } from '@/components/shared/delete-button';
import { SplitList } from '@/components/shared/element-list';
import { IconButton } from '@/components/shared/icon-button';
import { LinkRow } from '@/components/shared/link-row';
import { Screen } from '@/components/shared/screen';
import { useServices } from '@/contexts/services';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount } from '@/domain/units/numbers';
import { useAction } from '@/hooks/use-action';
import { deleteJob } from '@/services/jobs';
import { createVisit } from '@/services/visits';
import type { StackNavigation } from '@/types/navigation';

import { describeJobDeletion } from './job-list';
import { createVisitRows, createZoneRows } from './job-sections';
import { JobStatusCard } from './job-status-card';

export function JobView({ log }: { log: JobLog }): ReactNode {
  const services = useServices();
  const navigation = useNavigation<StackNavigation>();
  const { runAction, isRunning } = useAction('Visit not added');
  const { job } = log;
  const jobId = job.id;
  const isActive = job.status === 'active';

  async function addVisit(): Promise<void> {
    const visitId = await createVisit(services, jobId);
    navigation.navigate('Visit', { jobId, visitId, roomId: null });
  }

  const linksCard = (
    <Card key="links" className="mb-2.5 py-1">
      <LinkRow
        icon={ChartLine}
        label="Trends"
        detail="Air and materials, visit by visit"
        onPress={() => navigation.navigate('Trends', { jobId })}
      />
      <LinkRow
        icon={Share}
        label="Export"
        detail="PDF report or CSV"
        hasDivider
        onPress={() => navigation.navigate('Export', { jobId })}
      />
      <LinkRow
        icon={Images}
        label="Photos"
        detail={formatCount(log.photos.length, 'photo')}
        hasDivider
        onPress={() => navigation.navigate('Photos', { jobId })}
      />
    </Card>
  );
  const setupRows = [
    ...createZoneRows(log, navigation),
    <DeleteButton
      key="delete"
      placement="content"
      label="Delete job"
      title={`Delete “${job.name}”?`}
      getMessage={() => describeJobDeletion(log.visits.length)}
      onDelete={() => deleteJob(services, jobId)}
      onDeleted={navigation.goBack}
    />,
  ];

  return (
    <Screen
      title={job.name}
      subtitle={compact([job.customerRef, job.siteAddress]).join(' · ') || undefined}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          label={isActive ? 'Edit job' : 'View job details'}
          icon={isActive ? Pencil : Info}
          onPress={() => navigation.navigate('JobEditor', { jobId })}
        />
      }
    >
      <SplitList
        elements={[
          <JobStatusCard key="status" log={log} />,
          linksCard,
          ...createVisitRows(log, navigation),
          ...setupRows,
        ]}
        rightElements={setupRows}
      />
      {isActive && (
        <ActionBar>
          <Button
            label="Add visit"
            icon={Plus}
            isBusy={isRunning}
            onPress={() => runAction(addVisit)}
            className="grow"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
