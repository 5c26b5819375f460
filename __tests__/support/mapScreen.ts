import { fireEvent, screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { viewportOf } from '../../dev/standIns/map/viewport';
import { aPhone, openApp, openAppAs, tap } from './app';

export function aPhoneAt(whereabouts, options?) {
  const phone = aPhone(options);
  phone.setLocation(whereabouts);
  return phone;
}

export async function visitMap(phone) {
  openApp(phone);
  await tap('Explore the map');
  return phone;
}

export async function openMapAsMember(phone, story?) {
  await openAppAs(await seedMember(story), phone);
  await tap('Map tab');
  return phone;
}

export async function moveMap(centre, zoom) {
  fireEvent(
    await screen.findByTestId('map'),
    'move',
    viewportOf({ centre, zoom }),
  );
}
