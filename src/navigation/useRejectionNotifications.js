import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../services/useServices';
import {announceRejection} from '../store/slices/settings';
import {subscribeToPush} from '../store/thunks/collection';
import {showFailureToast} from '../utils/toasts';

/** Notifies a crew of each rejected ticket, and opens Discharge when the notification is pressed. */
export function useRejectionNotifications(navigation) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {notifications} = useServices();

  useEffect(() => dispatch(subscribeToPush()), [dispatch]);

  useEffect(() => {
    notifications.requestPermission();
    return notifications.onNotificationPress(() =>
      navigation.navigate('Home', {screen: 'Discharge'}, {pop: true}),
    );
  }, [navigation, notifications]);

  useEffect(() => {
    // The toast covers a phone on which notifications are turned off.
    function showRejection({payload: {ticketId, ticketNumber, rejectReason}}) {
      const title = t('discharge.rejectedTitle', {number: ticketNumber});
      showFailureToast(title, rejectReason);
      return notifications.showNotification({
        id: ticketId,
        title,
        body: rejectReason,
        channelName: t('discharge.notificationChannel'),
      });
    }
    return dispatch(
      addListener({actionCreator: announceRejection, effect: showRejection}),
    );
  }, [dispatch, notifications, t]);
}
