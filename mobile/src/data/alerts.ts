// The person's alerts: saved searches and followed hosts.
import { alertKey, LIMITS, type Alert, type AlertCriteria } from '@nearby/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { read } from '@/api/client';
import { everyPage } from '@/api/paging';
import { queryClient, readAgain } from '@/api/queryClient';
import { defineWrite } from '@/api/write';

/** The newest first. */
export const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: ({ signal }) =>
    everyPage((cursor) =>
      read('GET /alerts', { query: { cursor, limit: LIMITS.page.max }, signal }),
    ),
});

export const useAlertFor = (criteria: AlertCriteria) =>
  useQuery(alertsQuery).data?.find((alert) => alertKey(alert) === alertKey(criteria));

const reload = () => readAgain(alertsQuery);

function listAs(alert: Alert, isOn: boolean) {
  queryClient.setQueryData(alertsQuery.queryKey, (alerts = []) => [
    ...(isOn ? [alert] : []),
    ...alerts.filter(({ id }) => id !== alert.id),
  ]);
  void reload();
}

export const saveAlert = defineWrite<AlertCriteria, Alert>({
  name: 'saveAlert',
  subject: alertKey,
  send: (body, call) => call('POST /alerts', { body }),
  findOut: 'resend',
  store: (alert) => listAs(alert, true),
  reload,
});

export const removeAlert = defineWrite<Alert, null>({
  name: 'removeAlert',
  subject: ({ id }) => id,
  send: ({ id }, call) => call('DELETE /alerts/:id', { params: { id } }),
  findOut: 'resend',
  store: (_, alert) => listAs(alert, false),
  reload,
});
