// What asking for a code agrees to, with the links to read it first.
import { LIMITS } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components';
import { PRIVACY, RULES } from '@/data/policies';
import { openAddress } from '@/device/openAddress';
import { sizes, space } from '@/theme';

export function Consent() {
  return (
    <View style={styles.consent}>
      <View style={styles.links}>
        {[RULES, PRIVACY].map(({ title, url }) => (
          <Touchable
            key={url}
            role="link"
            aria-label={title}
            style={styles.link}
            onPress={() => openAddress(url)}
          >
            <Text variant="caption" color="brand" style={styles.underlined}>
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption" color="muted" center>
        By continuing you confirm that you are {LIMITS.adultAge} or older, and accept these rules
        and the privacy policy.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: -space.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.gutter,
  },
  link: { minHeight: sizes.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
