// Offers Report and Block for someone who was given one or two stars.
import type { BlockedPerson } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, Row } from '@/components';
import { space } from '@/theme';
import { BlockButton } from './BlockButton';
import { ReportSheet } from './ReportSheet';
import { useReport } from './useReport';

export function LowRatingActions({ person }: { person: BlockedPerson }) {
  const report = useReport(person);
  return (
    <Card>
      <Row
        leading={<Avatar person={person} size={46} />}
        title={person.displayName}
        subtitle="Did something go wrong? They are not told if you report or block them."
      />
      <View style={styles.buttons}>
        <Button
          compact
          variant="tinted"
          label="Report"
          aria-label={`Report ${person.displayName}`}
          onPress={report.start}
          style={styles.button}
        />
        <BlockButton person={person} style={styles.button} />
      </View>
      <ReportSheet report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
