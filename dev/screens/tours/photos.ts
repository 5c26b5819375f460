import { seedMember } from '../../seed/member';
import type { Driver } from '../driver';

const UPLOADS = /uploadPhoto/;

export async function tour(app: Driver): Promise<void> {
  await app.start(await seedMember());
  await app.tap('Log session');
  await app.type('Duration', '95');

  await app.tap('Camera');
  await app.picture('photos-camera');
  await app.tap('Take the photo');
  await app.see('1 of 4');
  app.page.once('filechooser', chooser =>
    chooser.setFiles('dev/seed/photos/autumn-ridge.jpg'),
  );
  await app.tap('Gallery');
  await app.see('2 of 4');
  await app.type('Notes', 'Larches turning gold.');
  await app.picture('photos-field');

  await app.setSignal(false);
  await app.tap('Save session');
  await app.tap(/effort\s5/);
  await app.see('Waiting to upload');
  await app.picture('photos-waiting');

  await app.page.route(UPLOADS, route => route.fulfill({ status: 500 }));
  await app.setSignal(true);
  await app.see('Upload failed');
  await app.picture('photos-upload-failed');

  await app.page.unroute(UPLOADS);
  // The queue tries again by itself.
  await app.page.getByText(/not uploaded yet/).waitFor({ state: 'hidden' });
  await app.picture('photos-uploaded');
}
