import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../testing/noop';
import {
  ActionSheet,
  AppBar,
  Badge,
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  Chip,
  Dialog,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  RadioRow,
  Screen,
  ScreenContent,
  SectionHeader,
  Switch,
  TextField,
} from '.';

export default { title: 'Components/Primitives' } satisfies Meta;

export const Controls: StoryObj = {
  render: () => (
    <Screen>
      <AppBar
        title="City centre inspections"
        subtitle="Fri 8 Jan · leave 08:30"
        onBack={noop}
        actions={<IconButton icon={faEllipsis} label="More actions" />}
      />
      <ScreenContent>
        <Banner
          tone="warning"
          icon={faTriangleExclamation}
          title="Two copies of this job"
          message="Choose which one to keep."
          action={{ label: 'Compare', onPress: noop }}
        />
        <ListCard>
          <ListRow
            overline="Start"
            title="Kaivokatu 1"
            leading={<IconTile icon={faFlag} />}
            onPress={noop}
          />
          <ListRow
            title="Meter readings"
            trailing={<Badge tone="shared" icon={faUserGroup} label="Shared" />}
          />
          <RadioRow title="Same as start" isSelected onPress={noop} />
        </ListCard>
        <SectionHeader
          title="Stops"
          count={6}
          trailing={<Switch label="Lock order" value onChange={noop} />}
        />
        <ButtonRow>
          <Chip isHighlighted icon={faMagnifyingGlass} label="Add address" />
          <Chip icon={faCamera} label="Scan" />
        </ButtonRow>
        <ProgressBar label="Stops done" fraction={0.33} />
        <TextField label="Job name" error="Enter a name." />
        <ButtonRow>
          <Button icon={faLocationArrow} label="Navigate" onPress={noop} />
          <Button
            variant="tonal"
            tone="success"
            icon={faCheck}
            label="Done"
            onPress={noop}
          />
        </ButtonRow>
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          <Button variant="tonal" icon={faMap} label="Map" onPress={noop} />
          <Button icon={faWandMagicSparkles} label="Optimize" onPress={noop} />
        </ButtonRow>
      </BottomBar>
    </Screen>
  ),
};

export const Empty: StoryObj = {
  render: () => (
    <Screen>
      <EmptyState icon={faRoute} title="No jobs yet" message="Plan a day.">
        <Button icon={faPlus} label="New job" onPress={noop} />
      </EmptyState>
    </Screen>
  ),
};

export const Menu: StoryObj = {
  render: () => (
    <ActionSheet
      isOpen
      title="City centre inspections"
      onClose={noop}
      actions={[
        { label: 'Duplicate', icon: faClone, onPress: noop },
        { label: 'Delete', icon: faTrash, isDestructive: true, onPress: noop },
      ]}
    />
  ),
};

export const Confirmation: StoryObj = {
  render: () => (
    <Dialog
      isOpen
      title="Delete this job?"
      message="Its notes and photos are removed from this phone."
      onClose={noop}
    >
      <Button tone="error" label="Delete" onPress={noop} />
      <Button variant="tonal" tone="neutral" label="Cancel" onPress={noop} />
    </Dialog>
  ),
};
