// The version, whom to contact, the policies, and the credits that the data's licences ask for.
import { useQuery } from '@tanstack/react-query';
import { Header, Icon, QueryState, Row, Screen, Skeleton, Text } from '@/components';
import { config } from '@/config';
import { metaQuery } from '@/data/meta';
import { PRIVACY, RULES } from '@/data/policies';
import { openAddress } from '@/device/openAddress';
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

const LinkRow = ({ url, ...row }: Link) => (
  <Row
    {...row}
    role="link"
    trailing={<Icon name="open-outline" size={18} color="muted" />}
    onPress={() => openAddress(url)}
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
      <Section title="Rules and privacy">
        <LinkRow {...RULES} icon="people" subtitle="What we expect of each other" />
        <LinkRow {...PRIVACY} icon="lock-closed" subtitle="What is stored, and for how long" />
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
