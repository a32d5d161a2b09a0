import {useEffect, useState} from 'react';

const VISIBLE_DURATION_MS = 8000;

export function NotificationBanner({controls}) {
  const [notification, setNotification] = useState(null);

  useEffect(
    () =>
      controls.onActivity(({kind, details}) => {
        if (kind === 'notification') {
          setNotification(details);
        }
      }),
    [controls],
  );
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function pressNotification() {
    controls.notifications.pressNotification(notification.id);
    setNotification(null);
  }

  return (
    notification && (
      <button className="notification" onClick={pressNotification}>
        <img src="/app-assets/logo.svg" alt="Notification" />
        <span>
          <strong>{notification.title}</strong>
          {notification.body}
        </span>
      </button>
    )
  );
}
