// The saved searches and followed hosts, each of which can be ended.
import {
  CATEGORY_LABELS,
  formatRadius,
  listInWords,
  TIME_OF_DAY_LABELS,
  type Alert,
  type DistanceUnit,
} from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { useWrite } from '@/api/useWrite';
import { Avatar, IconButton, IconTile, Notice, Row, Spinner, Text } from '@/components';
import { alertsQuery, removeAlert } from '@/data/alerts';
import { useReader } from '@/device/clock';
import { NotifyRow } from './NotifyRow';
import { Section } from './Section';

function alertWords(alert: Alert, unit: DistanceUnit) {
  const { host, q, category, timeOfDay, ownGender, radiusKm, town } = alert;
  if (host) return { title: host.displayName, subtitle: 'Whatever they host' };
  const what = [q && `“${q}”`, ...category.map((each) => CATEGORY_LABELS[each])];
  const limits = [
    radiusKm ? `Within ${formatRadius(radiusKm, unit)}${town ? ` of ${town}` : ''}` : 'Everywhere',
    listInWords(
      timeOfDay.map((part) => TIME_OF_DAY_LABELS[part]),
      'or',
    ),
    ownGender && 'For your gender only',
  ];
  return {
    title: what.filter(Boolean).join(', ') || 'Anything',
    subtitle: limits.filter(Boolean).join(' · '),
  };
}

function Alerts() {
  const { data: alerts, isFetching, refetch } = useQuery({ ...alertsQuery, staleTime: 0 });
  const remove = useWrite(removeAlert);
  const unit = useReader((reader) => reader.unit);
  const online = useOnline();

  if (!alerts) {
    if (isFetching) return <Spinner />;
    const retry = { label: 'Try again', onPress: () => void refetch() };
    return (
      <Notice
        tone="warning"
        message="Your alerts did not load."
        action={online ? retry : undefined}
      />
    );
  }
  if (alerts.length === 0) {
    return (
      <Text variant="caption">None yet. Tap “Tell me” below a search or on a host’s profile.</Text>
    );
  }
  return alerts.map((alert) => {
    const words = alertWords(alert, unit);
    return (
      <Row
        key={alert.id}
        {...words}
        leading={alert.host ? <Avatar person={alert.host} /> : <IconTile name="search" />}
        trailing={
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={`Remove alert: ${words.title}, ${words.subtitle}`}
            disabled={!online || remove.underWay.some(({ id }) => id === alert.id)}
            onPress={() => remove.run(alert)}
          />
        }
      />
    );
  });
}

export function AlertsSection() {
  return (
    <Section title="Alerts">
      <NotifyRow
        kind="alerts"
        icon="notifications"
        title="New matches"
        subtitle="For your alerts, and when a past host invites you"
      />
      <Alerts />
    </Section>
  );
}
