import axios from 'axios';
import { buildPlace } from '../../../testing/builders';
import { geocodeQueries } from '../geo';

it('splits a long list into requests and keeps the order of the results', async () => {
  const queryCounts: number[] = [];
  const api = axios.create({
    adapter: async config => {
      const labels: string[] = JSON.parse(config.data).queries;
      queryCounts.push(labels.length);
      const results = labels.map(label => ({
        candidates: [buildPlace({ label })],
      }));
      return {
        data: { results },
        status: 200,
        statusText: 'OK',
        headers: {},
        config,
      };
    },
  });
  const queries = Array.from(
    { length: 450 },
    (_, index) => `Testikatu ${index}`,
  );

  const results = await geocodeQueries(api, queries, null);

  expect(queryCounts).toEqual([200, 200, 50]);
  expect(results.map(result => result.candidates[0].label)).toEqual(queries);
});
