import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import app from '../../../app.json';
import {
  Headline,
  RidgeCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useServices } from '../../hooks/app/useServices';
import { PAGE_NAMES, PAGE_TITLES } from '../../services/pages';
import { colors } from '../../theme';

export function About(): ReactNode {
  const { openPage } = useServices();

  return (
    <Screen>
      <TopBar title="About" exit="back" />
      <ScrollBody>
        <RidgeCard>
          <Headline
            overline={`Version ${app.version}`}
            title={app.name}
            detail="Training guidance, not medical advice. Members share the places, so check conditions and local rules before you go."
          />
        </RidgeCard>
        <RowGroup title="Help and legal">
          {PAGE_NAMES.map(page => (
            <Row
              key={page}
              title={PAGE_TITLES[page]}
              trailing={<ExternalLink size={18} color={colors.faint} />}
              onPress={() => openPage(page)}
            />
          ))}
        </RowGroup>
        <RowGroup title="What is stored where">
          <Row
            icon={Smartphone}
            title="On this phone"
            detail="An encrypted copy of your training, and the places and photos kept for use offline."
          />
          <Row
            icon={Lock}
            title="In your account"
            detail="Your profile, health checks, tests, plans, sessions, their photos and your chats. No other member can see them, apart from a reply that you report."
          />
          <Row
            icon={Globe}
            title="In public"
            detail="The places that you share, with their photos and your display name. The conditions that you give, without your name."
          />
          <Row
            icon={Sparkles}
            title="With the assistant’s provider"
            detail="Your questions, objective and recent training, and only once you have agreed."
          />
        </RowGroup>
        <RowGroup title="Credits">
          <Row title="Map" detail="© Mapbox, © OpenStreetMap contributors." />
          <Row
            title="Towns, peaks and other landmarks"
            detail="GeoNames, under CC BY 4.0."
          />
          <Row
            title="Elevation"
            detail="Mapzen Terrain Tiles and their sources, among them USGS, NOAA and Copernicus, by way of pvlib (BSD-3-Clause)."
          />
          <Row
            title="Type and icons"
            detail="Archivo and Lato (SIL Open Font License); Lucide (ISC)."
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
