export const profile = {
  displayName: 'Display name',
  displayNameHint: 'Other cooks see this name on your public posts.',
  displayNameRequired: 'Enter a name.',
  statistics: {
    recipes: 'Recipes',
    entries: 'Cooked',
    likes: 'Liked',
  },
  retailer: 'Preferred retailer',
  brands: 'Preferred brands',
  brandCount_one: '{{count}}',
  brandCount_other: '{{count}}',
  notifications: 'Notifications',
  blockedCooks: 'Blocked cooks',
  language: 'Language',
  languages: {
    system: 'Same as phone',
    ko: '한국어',
    en: 'English',
  },
  export: 'Export my data',
  exportFailed: 'Couldn’t export. Check your connection and try again later.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything is backed up, and will be here when you sign in again.',
  signOutUnsynced_one:
    '{{count}} change hasn’t synced yet, and will be lost. Connect first to keep it.',
  signOutUnsynced_other:
    '{{count}} changes haven’t synced yet, and will be lost. Connect first to keep them.',
  deleteData: 'Delete my data',
  deleteTitle: 'Delete all your data?',
  deleteMessage:
    'Your recipes, fridge, plan, diary and photos will be deleted, and every device signed out. This can’t be undone.',
  deleteConfirm: 'Delete all',
  activity: {
    title: 'Activity history',
    imports: 'Imports',
    posts: 'Posts',
    likes: 'Likes',
    feedback: 'Feedback',
    noPostsTitle: 'No posts yet',
    noPostsMessage: 'Diary entries that you share to the feed are listed here.',
  },
  feedback: {
    send: 'Send feedback',
    prompt: 'What would make Sokuri better?',
    categories: {
      idea: 'Idea',
      import: 'Import problem',
      bug: 'Bug',
      other: 'Other',
    },
    text: 'Your feedback',
    placeholder: 'If it’s about a recipe, include its link.',
    textRequired: 'Write a few words.',
    submit: 'Send',
    sent: 'Thank you. We got your feedback.',
    emptyTitle: 'No feedback sent yet',
    emptyMessage: 'Tell us what’s missing or broken.',
  },
  permissions: {
    title: 'Permissions',
    introduction: 'Sokuri also works without these.',
    allow: 'Allow {{name}}',
    camera: {
      title: 'Camera',
      purpose: 'To photograph a recipe, or a dish that you cooked.',
    },
    photos: {
      title: 'Photos',
      purpose:
        'To pick a photo for your diary or an import. Sokuri sees only the one that you pick.',
    },
    notifications: {
      title: 'Notifications',
      purpose: 'For meal reminders, cooking timers and recipe suggestions.',
    },
    status: {
      undetermined: 'Not asked yet',
      granted: 'Allowed',
      limited: 'Limited',
      denied: 'Not allowed',
      unavailable: 'Unavailable',
    },
  },
  privacy: {
    title: 'Privacy',
    stored: {
      title: 'What we store',
      body: 'Your e-mail address, your social sign-in ID if you use one, display name and settings, and what you add: recipes, imports, fridge, plan, brands, the searches you open at a retailer, diary, photos, likes, reports, blocks and feedback. Your IP address is used briefly to limit repeated sign-in attempts.',
    },
    visible: {
      title: 'What others see',
      body: 'Only diary entries that you make public, with your display name and the linked recipe, including its source link and picture. A recipe imported from a photo shows that photo. Our staff see reported posts and the feedback that you send, with your display name. Your e-mail address is never shown to other cooks.',
    },
    imports: {
      title: 'How imports work',
      body: 'Our own server fetches the link and reads it. No outside AI service receives your links, text or photos. A downloaded video is deleted as soon as it has been read.',
    },
    photos: {
      title: 'Photos',
      body: 'Location and other hidden details are removed from each photo before we store it.',
    },
    thirdParties: {
      title: 'No ads or tracking',
      body: 'The app has no advertising or analytics. When you shop, the retailer receives the search words and nothing else from us. Reminders are scheduled on your phone.',
    },
    deletion: {
      title: 'Export and deletion',
      body: 'You can export everything from Profile. Deleting your data signs you out and removes your posts at once, and erases the rest within 30 days. We keep only a random ID and the dates of the deletion. Recipes that others saved from your posts stay theirs.',
    },
  },
  credits: {
    title: 'Credits and licenses',
    rda: {
      title: 'Korean food composition',
      body: 'Source: Rural Development Administration (농촌진흥청), National Standard Food Composition Database 10.4. Korea Open Government License, Type 1.',
    },
    usda: {
      title: 'Other food composition',
      body: 'U.S. Department of Agriculture, FoodData Central. Public domain.',
    },
    products: {
      title: 'Products and brands',
      body: 'Ministry of Food and Drug Safety (식품의약품안전처) processed food database, and the Korea Consumer Agency (한국소비자원) price survey. Brand names belong to their owners.',
    },
    illustrations: {
      title: 'Illustrations and icons',
      body: 'Fluent Emoji, © Microsoft Corporation, MIT License. Material Design Icons by Pictogrammers, Apache License 2.0.',
    },
    fonts: {
      title: 'Typeface',
      body: 'Pretendard, © Kil Hyung-jin, SIL Open Font License 1.1.',
    },
    speech: {
      title: 'Reading text and speech',
      body: 'Tesseract, Kiwi and sherpa-onnx, Apache License 2.0. SenseVoice-Small by FunAudioLLM, FunASR Model License.',
    },
    software: {
      title: 'Open-source software',
      body: 'Built with React Native, Django and many other open-source projects, each under its own license.',
    },
  },
};
