import CRC32 from 'crc-32';
import type { Place } from '../src/domain/geo/types';
import type { LookupResult } from '../src/domain/import/preview/types';

/** Rows 1 to 5 are ok, 6 is ambiguous, 7 is not found and 8 has no address. */
export const SAMPLE_STOP_LIST = `Address,Name,Dwell,Window start,Window end,Note
Vilhonkatu 6,Northwind Pharmacy,,,,
Kirkkokatu 20,Harbour Dental,10,09:00,09:30,Side door
Rikhardinkatu 2,Aurora Clinic,,,,
Bulevardi 8,Linden Bakery,,,,
Yrjönkatu 25,Studio Kide,,,,
Esplanadi 2,Esplanade Books,,,,
Annankatu 902,Granite Gym,,,,
,Moss Gallery,,,,`;

function buildCandidate(label: string): Place {
  const lat = 60.17 + (CRC32.str(label) % 50_000) / 100_000;
  return { label, address: `${label}, Helsinki`, lat, lng: 24.94 };
}

/** Finds every address but two of the sample list, each at its own position. */
export function geocodeSampleAddress(address: string): LookupResult {
  if (address === 'Esplanadi 2') {
    return {
      status: 'ambiguous',
      candidates: ['Eteläesplanadi 2', 'Pohjoisesplanadi 2'].map(
        buildCandidate,
      ),
      reason: { code: 'multiple_matches' },
    };
  }
  if (address === 'Annankatu 902') {
    return {
      status: 'failed',
      candidates: [buildCandidate('Annankatu 34')],
      reason: {
        code: 'number_not_found',
        street: 'Annankatu',
        houseNumber: '902',
      },
    };
  }
  return {
    status: 'ok',
    candidates: [buildCandidate(address.split(',')[0])],
    reason: null,
  };
}
