import { buildJobListItems } from '../jobListItems';

it("features today's job in progress, and no other", () => {
  const jobs = [
    { id: 'morning', state: 'completed' },
    { id: 'afternoon', state: 'in_progress' },
  ];

  expect(buildJobListItems([{ name: 'today', jobs }])).toMatchObject([
    { type: 'header' },
    { type: 'featuredJob', key: 'afternoon' },
    { type: 'job', key: 'morning' },
  ]);
});

it('omits the header of an empty section', () => {
  expect(buildJobListItems([{ name: 'upcoming', jobs: [] }])).toEqual([]);
});
