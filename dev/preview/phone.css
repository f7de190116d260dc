@import '../../src/assets/fonts.css';

body {
    margin: 0;
    overflow: hidden;
    background: #22252a;
}

#app {
    display: flex;
    height: 100vh;
}

* {
    scrollbar-width: none;
}
