import { screen } from '@testing-library/react-native';
import { DAY } from '../../contract/time';
import { Phone, proPhone } from '../../test/phone';
import { showApp, tap, typeInto } from '../../test/screens';
import { control } from '../../test/standIn';

test.each([
  ['Buy', 'cancelled', /was cancelled/],
  ['Buy', 'pending', /payment is pending/],
  ['Buy', 'unavailable', /store is unavailable/],
  ['Restore', 'none', /no purchase to restore/],
])(
  '%s that ends as “%s” gets its own message',
  async (button, status, message) => {
    const phone = new Phone();
    phone.billing[button.toLowerCase()] = async () => ({ status });
    showApp(phone.launch());

    await tap('Remove ads');
    await tap(button);

    expect(await screen.findByText(message)).toBeVisible();
  },
);

test('a Pro user who was away for a month sees no ad while Pro is verified', async () => {
  const phone = await proPhone();
  const { pro } = phone.app.stores;
  pro.setState({
    entitlement: {
      ...pro.getState().entitlement,
      lastVerified: Date.now() - 30 * DAY,
    },
  });
  const AdBanner = jest.fn(() => null);

  showApp(phone.launch(), { AdBanner });
  await tap('Settings');
  await screen.findByText('Active');

  expect(AdBanner).not.toHaveBeenCalled();
});

describe('with the store unreachable', () => {
  async function adRendersAfter(days) {
    const phone = await proPhone();
    const AdBanner = jest.fn(() => null);
    phone.connectivity.setOnline(false);
    phone.clock.offsetMs = days * DAY;
    showApp(phone.launch(), { AdBanner });
    await screen.findByText('Trending');
    return AdBanner;
  }

  test('no ad renders on day 6, not even for a moment at launch', async () => {
    expect(await adRendersAfter(6.9)).not.toHaveBeenCalled();
  });

  test('ads are back after 7 days', async () => {
    expect(await adRendersAfter(7)).toHaveBeenCalled();
  });
});

describe('Showtimes', () => {
  async function openShowtimes(phone) {
    showApp(phone);
    await tap(/^Inception/);
    await tap('Showtimes');
  }

  test('the device’s coordinates are rounded before they leave the phone', async () => {
    const phone = await proPhone();
    phone.position = { latitude: 40.748817, longitude: -73.985428 };

    await openShowtimes(phone);

    await screen.findAllByText(/ km$/);
    expect(
      await control('requests', { match: 'location=40.75,-73.99&' }),
    ).not.toEqual([]);
  });

  test.each([
    ['US', 'Atlantis', /^No city by that name/],
    ['CL', 'Santiago', /^Showtimes are not available for this country/],
  ])(
    'in %s, “%s” gets a message of its own',
    async (showtimesCountry, city, message) => {
      const phone = await proPhone();
      phone.app.settings.change({ showtimesCountry });
      await openShowtimes(phone);

      await typeInto('City', city);
      await tap('Find cinemas');

      expect(await screen.findByText(message)).toBeVisible();
    },
  );

  test('a place with no sessions says “No showtimes for this date”', async () => {
    const phone = await proPhone();
    phone.position = { latitude: 44, longitude: -110 };

    await openShowtimes(phone);

    expect(await screen.findByText('No showtimes for this date')).toBeVisible();
  });
});
