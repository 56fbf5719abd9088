// The simulated phone's notification centre and notification permission.

import { ChoiceRow } from '../../browser/ChoiceRow';
import type { PreviewPhone } from '../PreviewPhone';

const PERMISSIONS = {
  Ask: 'undetermined',
  Allowed: 'granted',
  Refused: 'denied',
} as const;

export function NotificationsCard({ phone }: { phone: PreviewPhone }) {
  const { notifications } = phone;
  const newestFirst = [...notifications.displayed].reverse();
  return (
    <section>
      <h2>Notifications</h2>
      <ChoiceRow
        label="Permission"
        choices={PERMISSIONS}
        value={notifications.permission}
        onChange={permission => notifications.setPermission(permission)}
      />
      {newestFirst.length === 0 && <p>Notifications appear here.</p>}
      {newestFirst.map(({ id, title, body }) => (
        <button
          key={id}
          className="notification"
          onClick={() => notifications.pressNotification(id)}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </section>
  );
}
