// Without a measured size, a list would render every row of its data.
import '@shopify/flash-list/jestSetup';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { advanceTime } from '../../testing/advanceTime';
import { renderWithServices } from '../../testing/renderWithServices';
import { transitionDurationMs } from '../theme/tokens';

const sourceDirectory = path.join(__dirname, '..');
const storyPaths = readdirSync(sourceDirectory, { recursive: true }).filter(
  filePath => filePath.endsWith('.stories.tsx'),
);

const CONTROL_ROLE_PATTERN =
  /^(button|checkbox|link|radio|switch|tab|textbox)$/;

/** Returns the text inputs and the native views of pressables. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    element =>
      (element.type === 'TextInput' ||
        (element.type === 'View' && element.props.onClick)) &&
      !isHiddenFromAccessibility(element),
  );
}

function getRole({ type, props }) {
  return type === 'TextInput'
    ? 'textbox'
    : (props.role ?? props.accessibilityRole);
}

// Queries, lists and animations update from timers, which must fire inside `act`.
jest.useFakeTimers();

describe.each(storyPaths)('%s', storyPath => {
  const { default: meta, ...stories } = require(
    path.join(sourceDirectory, storyPath),
  );

  it.each(Object.entries(stories))(
    'renders %s with a role and a name on every control',
    async (_name, story) => {
      const Story = story.render ?? meta.render ?? meta.component;

      await renderWithServices(<Story {...meta.args} {...story.args} />, {
        ...meta.parameters?.services,
        ...story.parameters?.services,
      });
      await advanceTime(transitionDurationMs);

      expect(
        screen.getAllByRole(/button|heading|progressbar/),
      ).not.toHaveLength(0);
      for (const control of listControls()) {
        expect(control).toHaveAccessibleName();
        expect(getRole(control)).toMatch(CONTROL_ROLE_PATTERN);
      }
    },
  );
});
