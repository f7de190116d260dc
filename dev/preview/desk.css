@import '../../src/assets/fonts.css';

body {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 0 40px;
    min-height: 100vh;
    margin: 0;
    background: #141619;
    color: #f4f5f7;
    color-scheme: dark;
    font: 14px/1.4 Figtree-Regular;
}

iframe {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #000;
    border-radius: 28px;
    outline: 1px solid #454b54;
}

aside {
    box-sizing: border-box;
    width: 520px;
    max-height: 100vh;
    padding: 16px;
    overflow: auto;
}

h1,
h2 {
    width: 100%;
    margin: 0;
    font: 15px Figtree-SemiBold;
}

h1 {
    font-size: 20px;
}

p {
    width: 100%;
    margin: 0;
    color: #b4b9c1;
    overflow-wrap: anywhere;
}

section {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 12px;
    padding: 12px;
    border: 1px solid #2e3238;
    border-radius: 9px;
}

form,
.choice {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px;
    width: 100%;
}

input,
.choice span {
    flex: 1;
}

button,
input {
    padding: 5px 10px;
    border: 1px solid #454b54;
    border-radius: 5px;
    background: #22252a;
    font: inherit;
}

a {
    color: #61afff;
}

button {
    cursor: pointer;
}

button[aria-pressed='true'] {
    background: #61afff;
    color: #1e1e1e;
}

/* A window that is already phone-sized gets no bezel, and the controls wait below. */
@media (max-width: 520px) {
    iframe {
        width: 100vw;
        height: 100vh;
        border: 0;
        border-radius: 0;
    }
}
