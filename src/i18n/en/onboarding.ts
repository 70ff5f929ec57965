export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  enterCode: 'Enter link code',
  progress: 'Step {{number}} of {{total}}',
  pages: {
    linkCode: {
      title: 'Start with a link code',
      message:
        'An 8-character code from your administrator joins this phone to your company.',
      captionTitle: 'Linked to your company',
      captionMessage: 'Your jobs arrive on this phone',
    },
    permissions: {
      title: 'Allow only what you use',
      message:
        'Location, camera and microphone are optional. Refuse one and everything else still works.',
      captionTitle: 'Always your choice',
      captionMessage: 'Asked only when first needed',
    },
    offline: {
      title: 'No signal? Keep going',
      message:
        'Plan routes and log visits offline. Your work reaches the office as soon as you reconnect.',
      captionTitle: 'Saved on this phone',
      captionMessage: 'Sends when you are back online',
    },
  },
  tour: {
    title: 'Tour',
    message: 'Nothing is saved or sent',
    todayJobName: 'City centre inspections',
    tomorrowJobName: 'Follow-up visits',
    notes: {
      extinguishers: 'Checked both extinguishers. Next service is due in June.',
      exitSign: 'The exit sign in the hallway needs a new lamp.',
      sideDoor: 'Ring at the side door and ask for the shop manager.',
    },
  },
};
