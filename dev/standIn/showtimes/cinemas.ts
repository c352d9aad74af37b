import { cycle } from '../catalogue/cycle';
import { CITIES, type City } from './cities';
import type { Coordinates } from './distance';

export interface Slot {
  /** HH:mm on the cinema's clock. */
  time: string;
  formats?: string[];
}

export interface Cinema extends Coordinates {
  id: string;
  name: string;
  street: string;
  house: string;
  city: City;
  /** The same for every film on every day. */
  slots: Slot[];
}

/** Every city has one cinema of each kind, offset in degrees from its centre. */
const VENUES: { names: string[]; offset: Coordinates; slots: Slot[] }[] = [
  {
    names: ['Aurora Palace', 'Bellavista Royal', 'Meridian Grand'],
    offset: { lat: 0.006, lon: -0.008 },
    slots: [{ time: '13:30' }, { time: '17:00' }, { time: '20:15' }],
  },
  {
    names: ['Orbita Multiplex', 'Novalux 12', 'Zenith Screens'],
    offset: { lat: -0.021, lon: 0.026 },
    slots: [
      { time: '11:45' },
      { time: '14:50', formats: ['3D'] },
      { time: '18:10', formats: ['IMAX'] },
      { time: '21:00', formats: ['IMAX', '3D'] },
      { time: '23:20' },
    ],
  },
  {
    names: ['Studio Lanterna', 'Cinema Paloma', 'Studio Kolibri'],
    offset: { lat: 0.048, lon: 0.039 },
    slots: [{ time: '16:20' }, { time: '19:30' }, { time: '22:10' }],
  },
];

const ENGLISH_STREETS = ['Market Street', 'Station Road', 'Park Avenue'];
const SPANISH_STREETS = ['Calle Mayor', 'Avenida del Sol', 'Paseo del Río'];
const STREETS_BY_COUNTRY: Record<string, string[]> = {
  AR: SPANISH_STREETS,
  CL: SPANISH_STREETS,
  ES: SPANISH_STREETS,
  MX: SPANISH_STREETS,
  DE: ['Marktstraße', 'Lindenallee', 'Uferweg'],
  FR: ['Rue du Marché', 'Avenue de la Gare', 'Quai des Tilleuls'],
  IT: ['Via del Mercato', 'Corso Europa', 'Viale dei Tigli'],
  PT: ['Rua do Mercado', 'Avenida do Mar', 'Largo da Estação'],
};

export const CINEMAS: Cinema[] = CITIES.flatMap((city, cityIndex) =>
  VENUES.map(({ names, offset, slots }, index) => ({
    id: `${city.id}0${index}`,
    name: cycle(names, cityIndex),
    street: cycle(STREETS_BY_COUNTRY[city.country] ?? ENGLISH_STREETS, index),
    house: String(4 + cityIndex + index * 17),
    city,
    lat: city.lat + offset.lat,
    lon: city.lon + offset.lon,
    slots,
  })),
);
