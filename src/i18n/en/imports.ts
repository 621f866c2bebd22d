export const imports = {
  prompt: 'What are we cooking?',
  sourcesHint: 'Shorts · Reels · TikTok · blogs. Always\u00A0free.',
  link: 'Recipe link',
  paste: 'Paste',
  clipboardEmpty: 'Copy a link first, then tap Paste.',
  submit: 'Import',
  photoTitle: 'Import from a photo',
  fromPhoto: 'From photo',
  uploading: 'Uploading',
  enterManually: 'Enter manually',
  writeOwn: 'Write one',
  guide: {
    share: {
      title: 'Share it to Sokuri',
      body: 'On YouTube, Instagram or TikTok, tap Share and choose Sokuri.',
    },
    copy: {
      title: 'Or copy its link',
      body: 'Tap Share, then Copy link, and paste it above. A recipe’s text works too.',
    },
    photo: {
      title: 'Have it on paper?',
      body: 'A photo of a cookbook page or a screenshot works too.',
    },
  },
  recent: 'Recent imports',
  history: 'History',
  untitled: 'New recipe',
  queuedToast: 'Saved. We’ll import it as soon as you’re connected.',
  waiting: 'Waiting for a connection',
  remove: 'Remove {{title}}',
  status: {
    queued: 'Waiting',
    fetching: 'Fetching',
    transcribing: 'Listening',
    extracting: 'Organizing',
    done: 'Done',
  },
  recipeDeleted: 'Recipe deleted',
  progressTitle: 'Importing',
  failedHeader: 'Import',
  stages: {
    queued: 'Request received',
    fetching: 'Opening the source',
    transcribing: 'Watching the video',
    extracting: 'Writing up the recipe',
    done: 'Ready to cook',
  },
  readingPhoto: 'Reading the photo',
  stageHints: {
    queued: 'Starting in a moment',
    fetching: 'Looking for the recipe',
    transcribing: 'This can take up to a minute',
    extracting: 'Counting the calories too',
  },
  stageComplete: '{{stage}}, complete',
  continueLater: 'Run in the background',
  offlineProgress: 'You’re offline. The import continues on our side.',
  failures: {
    no_recipe: {
      title: 'Couldn’t find a recipe here',
      message: 'If the recipe is in a comment or elsewhere, paste its text.',
    },
    timeout: {
      title: 'That took too long',
      message: 'We couldn’t finish within two minutes.',
    },
    source_private: {
      title: 'This post is private',
      message: 'If you can see it, copy its text and paste it here.',
    },
    source_removed: {
      title: 'This post is gone',
      message: 'It was removed, or the link is incomplete.',
    },
    source_blocked: {
      title: 'The site blocked our request',
      message: 'Paste the recipe’s text instead.',
    },
    source_unreachable: {
      title: 'Couldn’t reach the source',
      message: 'The site may be down for a moment.',
    },
    source_too_large: {
      title: 'This one is too long to read',
      message: 'Paste just the recipe’s text instead.',
    },
    source_unsupported: {
      title: 'This source isn’t supported yet',
      message:
        'The link leads to a site that we can’t read. Paste the recipe’s text instead.',
    },
    internal_error: {
      title: 'Something went wrong on our side',
      message: 'It isn’t anything you did.',
    },
  },
  photoTip: 'Fill the frame with the recipe, flat and in good light.',
  anotherPhoto: 'Use another photo',
  draftIngredients_one:
    'We found {{count}} ingredient, and filled it in for you.',
  draftIngredients_other:
    'We found {{count}} ingredients, and filled them in for you.',
  draftSteps_one: 'We found {{count}} step, and filled it in for you.',
  draftSteps_other: 'We found {{count}} steps, and filled them in for you.',
  attemptsUsed_one:
    'You’ve used the only attempt. Paste the text or enter it manually.',
  attemptsUsed_other:
    'You’ve used all {{count}} attempts. Paste the text or enter it manually.',
  pasteText: 'Paste the text',
  pasteTextInstead: 'Paste its text instead',
  pasteTextHint:
    'Copy the caption, comment or post that has the ingredients and steps.',
  pastedTextHint: 'Check that it has the ingredients and the steps.',
  textClipboardEmpty: 'Copy the recipe’s text first.',
  recipeText: 'Recipe text',
  textExample:
    'For example:\n\nIngredients\n2 eggs\n1 tbsp soy sauce\n\nSteps\n1. Beat the eggs…',
  textRequired: 'Paste the recipe’s text.',
  makeRecipe: 'Make it a recipe',
  emptyTitle: 'No imports yet',
  emptyMessage: 'Links and photos that you import are listed here.',
};
