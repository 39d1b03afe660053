// The version, whom to contact, and the credits that the data's licences ask for.
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Header, Icon, QueryState, Row, Screen, Skeleton, Text, toast } from '@/components';
import { config } from '@/config';
import { metaQuery } from '@/data/meta';
import { sizes, type IconName } from '@/theme';
import { Section } from './Section';

interface Link {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

const CREDITS: Link[] = [
  {
    icon: 'business',
    title: 'GeoNames',
    subtitle: 'Towns and regions, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    icon: 'location',
    title: '© OpenStreetMap contributors',
    subtitle: 'Places and time zone borders, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'earth',
    title: 'Natural Earth',
    subtitle: 'Map outlines, in the public domain',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
];

const MAPBOX: Link = {
  icon: 'map',
  title: '© Mapbox',
  subtitle: 'Street maps',
  url: 'https://www.mapbox.com/about/maps/',
};

const open = (url: string) =>
  Linking.openURL(url).catch(() => toast.error(`No app on this device opens ${url}`));

const LinkRow = ({ url, ...row }: Link) => (
  <Row
    {...row}
    role="link"
    trailing={<Icon name="open-outline" size={18} color="muted" />}
    onPress={() => void open(url)}
  />
);

function Contact() {
  return (
    <QueryState query={useQuery(metaQuery)} loading={<Skeleton height={sizes.touch} />}>
      {({ contactEmail }) =>
        contactEmail ? (
          <LinkRow
            icon="mail"
            title={contactEmail}
            subtitle="The people who run this service"
            url={`mailto:${contactEmail}`}
          />
        ) : (
          <Text variant="caption">
            The people who run this service have given no address. To raise a safety concern, use
            Report on a profile or an activity.
          </Text>
        )
      }
    </QueryState>
  );
}

export function AboutScreen() {
  return (
    <Screen header={<Header back title="About" subtitle={`Nearby, version ${config.version}`} />}>
      <Section title="Contact">
        <Contact />
      </Section>
      <Section title="Data credits">
        {CREDITS.map((credit) => (
          <LinkRow key={credit.url} {...credit} />
        ))}
        {!!config.mapboxToken && <LinkRow {...MAPBOX} />}
      </Section>
    </Screen>
  );
}
