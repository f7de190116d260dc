@font-face {
    font-family: 'Figtree-Regular';
    src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}

@font-face {
    font-family: 'Figtree-SemiBold';
    src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

@font-face {
    font-family: 'Figtree-ExtraBold';
    src: url('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf');
}

@font-face {
    font-family: 'Newsreader-Regular';
    src: url('@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf');
}
