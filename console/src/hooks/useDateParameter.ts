import { useSearchParams } from 'react-router';
import { z } from 'zod';
import type { IsoDate } from '../../../src/domain/time/types';
import { formatIsoDate } from '../../../src/domain/time/wallClock';

/** The URL's `date` parameter. It is today when absent or invalid. */
export function useDateParameter(): [IsoDate, (date: IsoDate) => void] {
  const [parameters, setParameters] = useSearchParams();
  const { data } = z.iso.date().safeParse(parameters.get('date'));
  return [data ?? formatIsoDate(new Date()), date => setParameters({ date })];
}
