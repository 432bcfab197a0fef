@font-face {
  font-family: PublicSans-Regular;
  src: url('../../assets/fonts/PublicSans-Regular.ttf');
}
@font-face {
  font-family: PublicSans-SemiBold;
  src: url('../../assets/fonts/PublicSans-SemiBold.ttf');
}
@font-face {
  font-family: PublicSans-Bold;
  src: url('../../assets/fonts/PublicSans-Bold.ttf');
}
@font-face {
  font-family: PublicSans-ExtraBold;
  src: url('../../assets/fonts/PublicSans-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #d8dce5;
}

#root {
  display: flex;
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}
