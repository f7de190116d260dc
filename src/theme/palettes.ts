export const nightPalette = {
    background: '#22252A',
    card: '#2E3238',
    raised: '#3A3F47',
    border: '#454B54',
    outline: '#8A919C',
    text: '#F4F5F7',
    muted: '#B4B9C1',
    coral: '#FF6F61',
    blue: '#61AFFF',
    green: '#58D68D',
    coralWash: '#382A2C',
    blueWash: '#253344',
    greenWash: '#253A33',
    onAccent: '#1E1E1E',
    scrim: 'rgba(12, 13, 16, 0.55)',
    transparent: 'transparent',
};

export type Palette = typeof nightPalette;

export const dayPalette: Palette = {
    background: '#F5F5F5',
    card: '#FFFFFF',
    raised: '#E8EAED',
    border: '#D7DADF',
    outline: '#7C838D',
    text: '#1E1E1E',
    muted: '#5A6069',
    coral: '#BF3A2B',
    blue: '#1565C0',
    green: '#1B7340',
    coralWash: '#FBECEA',
    blueWash: '#E6F0FB',
    greenWash: '#E1F2E8',
    onAccent: '#FFFFFF',
    scrim: 'rgba(30, 30, 30, 0.35)',
    transparent: 'transparent',
};
