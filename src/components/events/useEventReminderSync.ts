import { useEffect } from 'react';
import { api } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { syncEventReminders } from './eventReminders';

/** Keeps the phone's reminders correct when an admin moves or archives an event. */
export function useEventReminderSync() {
  const { push, crashReports } = useServices();
  const events = api.endpoints.listEvents.useQueryState().data?.items;
  useEffect(() => {
    if (events) {
      syncEventReminders(push, events).catch(crashReports.reportError);
    }
  }, [push, crashReports, events]);
}
