import { DataActionStatus, MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import { useDataAction } from '../../hooks/useDataAction';
import { useGoBack } from '../../hooks/useGoBack';
import { Footnote } from '../shared/Footnote';
import { Banner, Button, ListGroup, ListRow, Section } from '../ui';
import { DataActionScreen } from './DataActionScreen';

const SAVING_STATUS = { icon: 'hourglass', title: 'Saving…', message: 'Keep Interlude open.' };

function describeFailure({ status }) {
  return {
    icon: 'triangle-alert',
    tone: 'danger',
    title: 'The file was not saved',
    message:
      status === DataActionStatus.REJECTED
        ? `It would be over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore. You can still export your history.`
        : 'That folder may be full or read-only. Free some space or choose another. Your data has not changed.',
  };
}

function SavedScreen({ title, savedStatus, result }) {
  const goBack = useGoBack('/settings');

  return (
    <DataActionScreen
      title={title}
      status={{ icon: 'check', ...savedStatus }}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <ListGroup>
        <ListRow icon="file" title={result.fileName} subtitle="In the folder you chose" />
      </ListGroup>
      {result.problems.length > 0 && (
        <Banner title="Not complete" message="History that could not be read is left out." />
      )}
    </DataActionScreen>
  );
}

/**
 * Lists what a file contains, then runs saveAction, which asks for the directory.
 * contents is [{ icon, title, subtitle }].
 */
export function SaveFileScreen({ title, introStatus, savedStatus, contents, saveAction }) {
  const { runAction, isRunning, progress, result, hasSucceeded, hasFailed } =
    useDataAction(saveAction);

  if (progress !== null) {
    return <DataActionScreen status={SAVING_STATUS} progress={progress} />;
  }
  if (hasSucceeded) {
    return <SavedScreen title={title} savedStatus={savedStatus} result={result} />;
  }
  return (
    <DataActionScreen
      title={title}
      status={hasFailed ? describeFailure(result) : introStatus}
      footer={
        <Button
          label="Choose a folder"
          icon="folder"
          busy={isRunning}
          onPress={() => runAction()}
        />
      }
    >
      <Section title="The file contains">
        <ListGroup>
          {contents.map((rowProps) => (
            <ListRow key={rowProps.title} {...rowProps} />
          ))}
        </ListGroup>
        <Footnote icon="lock">
          Interlude sends it nowhere. It has no password, so anyone with the file can read it.
        </Footnote>
      </Section>
    </DataActionScreen>
  );
}
