import { Chip, ListGroup, ListRow, Section, SwitchRow } from '../../components/ui';
import { NotificationAction, Permission } from '../../constants/notifications';
import { formatCount, formatTime } from '../../utils/format';
import { changePermission } from '../standIns/appLifecycle';

const MAX_VISIBLE_COUNT = 3;

function DeliveredRow({ notifier, notification: { id, title, body, options } }) {
  return (
    <ListRow
      title={title}
      subtitle={body}
      accessory={
        <>
          {options.action === NotificationAction.DONE && (
            <Chip
              label="Done"
              aria-label={`Done, from notification: ${title}`}
              onPress={() => notifier.respond(id, NotificationAction.DONE)}
            />
          )}
          <Chip
            label="Open"
            aria-label={`Open notification: ${title}`}
            onPress={() => notifier.respond(id, NotificationAction.OPEN)}
          />
        </>
      }
    />
  );
}

export function NotificationSections({ services, permission, scheduled, delivered }) {
  const latestDelivered = delivered.slice(-MAX_VISIBLE_COUNT).reverse();

  function setAllowed(isAllowed) {
    changePermission(services, isAllowed ? Permission.GRANTED : Permission.DENIED);
  }

  return (
    <>
      {delivered.length > 0 && (
        <Section title="Delivered" detail={formatCount(delivered.length, 'notification')}>
          <ListGroup>
            {latestDelivered.map((notification) => (
              <DeliveredRow
                key={notification.id}
                notifier={services.notifier}
                notification={notification}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Pending" detail={formatCount(scheduled.length, 'notification')}>
        <ListGroup>
          <SwitchRow
            title="System permission"
            value={permission === Permission.GRANTED}
            onChange={setAllowed}
          />
          {scheduled.slice(0, MAX_VISIBLE_COUNT).map(({ id, title, body, fireAt }) => (
            <ListRow key={id} title={title} subtitle={body} value={formatTime(fireAt, true)} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
