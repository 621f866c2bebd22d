@font-face {
  font-family: Pretendard;
  font-weight: 500;
  src: url('../assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  src: url('../assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  src: url('../assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  word-break: keep-all;
}

#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}

/* Phones draw no scrollbar gutter, and text fields draw their own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
