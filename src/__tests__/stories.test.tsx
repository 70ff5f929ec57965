import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../testing/renderWithServices';

const sourceDirectory = path.join(__dirname, '..');
const storyPaths = readdirSync(sourceDirectory, { recursive: true }).filter(
  filePath => filePath.endsWith('.stories.tsx'),
);

describe.each(storyPaths)('%s', storyPath => {
  const { default: meta, ...stories } = require(
    path.join(sourceDirectory, storyPath),
  );

  it.each(Object.entries(stories))('renders %s', async (_name, story) => {
    const Story = story.render ?? meta.render ?? meta.component;

    await renderWithServices(<Story {...meta.args} {...story.args} />, {
      ...meta.parameters?.services,
      ...story.parameters?.services,
    });

    expect(
      await screen.findAllByRole(/button|heading|progressbar/),
    ).not.toHaveLength(0);
  });
});
