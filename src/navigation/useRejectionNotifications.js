import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../services/useServices';
import {announceRejection} from '../store/slices/settings';
import {subscribeToPush} from '../sync/rejections';
import {showFailureToast} from '../utils/toasts';

/** Notifies a crew of each rejected ticket, and opens Discharge when the notification is pressed. */
export function useRejectionNotifications(navigation) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {notifications, permissions} = useServices();

  useEffect(() => dispatch(subscribeToPush()), [dispatch]);

  useEffect(() => {
    permissions.requestPermission('notifications');
    return notifications.onNotificationPress(() =>
      navigation.navigate('Home', {screen: 'Discharge'}, {pop: true}),
    );
  }, [navigation, notifications, permissions]);

  useEffect(() => {
    async function showRejection({
      payload: {ticketId, ticketNumber, rejectReason},
    }) {
      const title = t('discharge.rejectedTitle', {number: ticketNumber});
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        showFailureToast(title, rejectReason);
        return;
      }
      await notifications.showNotification({
        id: ticketId,
        title,
        body: rejectReason,
        channelName: t('discharge.notificationChannel'),
      });
    }
    return dispatch(
      addListener({actionCreator: announceRejection, effect: showRejection}),
    );
  }, [dispatch, notifications, permissions, t]);
}
