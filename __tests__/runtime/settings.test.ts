import { DEFAULT_SETTINGS } from '../../contract/settings';
import { eventually } from '../../test/eventually';
import { linkedPhone, Phone } from '../../test/phone';
import { createTraktAccount } from '../../test/standIn';

const preferencesOf = phone => phone.app.stores.preferences.getState();
const untilSent = phone =>
  eventually(() => expect(preferencesOf(phone).unsent).toEqual({}));

test('settings work offline and without an account, and survive a restart', () => {
  const phone = new Phone();
  phone.connectivity.setOnline(false);

  phone.launch().app.settings.change({ notifyHour: 18 });

  expect(preferencesOf(phone.launch()).settings).toEqual({
    ...DEFAULT_SETTINGS,
    notifyHour: 18,
  });
});

test('a setting changed offline reaches another phone after a restart', async () => {
  const { phone, trakt } = await linkedPhone();
  await untilSent(phone);
  const other = await new Phone().launch().link(trakt);
  phone.connectivity.setOnline(false);
  phone.app.settings.change({ hiddenListIds: ['list-1', 'list-2'] });

  phone.launch().connectivity.setOnline(true);

  await eventually(() =>
    expect(preferencesOf(other).settings.hiddenListIds).toEqual([
      'list-1',
      'list-2',
    ]),
  );
});

test('an account’s existing settings win over a new phone’s', async () => {
  const trakt = await createTraktAccount();
  const first = new Phone().launch();
  first.app.settings.change({ language: 'de' });
  await untilSent(await first.link(trakt));
  const second = new Phone().launch();
  second.app.settings.change({ language: 'fr' });

  await second.link(trakt);

  expect(preferencesOf(second).settings.language).toBe('de');
});
