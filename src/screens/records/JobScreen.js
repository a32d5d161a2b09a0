import {StackHeader} from '../../components/Headers';
import {JobDetails} from '../../components/JobDetails';
import {Screen} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';

export function JobScreen({route}) {
  const {job} = route.params;
  return (
    <Screen
      header={
        <StackHeader
          title={job.trapLabel}
          subtitle={job.entityName}
          trailing={<StatusChip status={job.status} />}
        />
      }>
      <JobDetails job={job} />
    </Screen>
  );
}
