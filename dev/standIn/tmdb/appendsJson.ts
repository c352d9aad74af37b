import { LANGUAGES, type Language } from '../../../contract/locale';
import type { Film } from '../catalogue/film';

const LOCALES: Record<
  Language,
  { country: string; name: string; englishName: string }
> = {
  en: { country: 'US', name: 'English', englishName: 'English' },
  es: { country: 'ES', name: 'Español', englishName: 'Spanish' },
  de: { country: 'DE', name: 'Deutsch', englishName: 'German' },
  fr: { country: 'FR', name: 'Français', englishName: 'French' },
  it: { country: 'IT', name: 'Italiano', englishName: 'Italian' },
  pt: { country: 'PT', name: 'Português', englishName: 'Portuguese' },
};

const VIDEOS_PUBLISHED_AT = '2024-03-01T16:00:00.000Z';

/** The blocks that `append_to_response` names. TMDB ignores unknown names. */
export function appendsJson(
  film: Film,
  names: string[],
  videoLanguages: string[],
): object {
  const blocks = {
    credits: creditsJson(film),
    videos: videosJson(film, videoLanguages),
    release_dates: releaseDatesJson(film),
    translations: translationsJson(film),
  };
  return Object.fromEntries(
    Object.entries(blocks).filter(([name]) => names.includes(name)),
  );
}

function creditsJson(film: Film): object {
  const firstPersonId = film.traktId * 100;
  return {
    cast: film.cast.map((member, order) => ({
      id: firstPersonId + order,
      ...member,
      order,
      profile_path: null,
    })),
    crew: film.directors.map((name, index) => ({
      id: firstPersonId + film.cast.length + index,
      name,
      department: 'Directing',
      job: 'Director',
      profile_path: null,
    })),
  };
}

function videosJson(film: Film, wanted: string[]): object {
  return {
    results: film.trailers
      .filter(
        ({ language }) =>
          wanted.includes(language) ||
          wanted.includes(`${language}-${LOCALES[language].country}`),
      )
      .map(({ key, name, language }) => ({
        id: Buffer.from(key).toString('hex'),
        key,
        name,
        site: 'YouTube',
        type: 'Trailer',
        size: 1080,
        official: true,
        iso_639_1: language,
        iso_3166_1: LOCALES[language].country,
        published_at: VIDEOS_PUBLISHED_AT,
      })),
  };
}

function releaseDatesJson(film: Film): object {
  const countries = new Set(film.releases.map(release => release.country));
  return {
    results: [...countries].sort().map(country => ({
      iso_3166_1: country,
      release_dates: film.releases
        .filter(release => release.country === country)
        .map(({ type, date }) => ({
          type,
          release_date: `${date}T00:00:00.000Z`,
          certification: '',
          descriptors: [],
          iso_639_1: '',
          note: '',
        })),
    })),
  };
}

function translationsJson(film: Film): object {
  const translated = LANGUAGES.filter(language => language in film.synopsis);
  return {
    translations: translated.map(language => ({
      iso_639_1: language,
      iso_3166_1: LOCALES[language].country,
      name: LOCALES[language].name,
      english_name: LOCALES[language].englishName,
      data: {
        // TMDB leaves the title empty where it equals the original.
        title: '',
        overview: film.synopsis[language],
        runtime: film.runtimeMin,
        tagline: '',
        homepage: '',
      },
    })),
  };
}
