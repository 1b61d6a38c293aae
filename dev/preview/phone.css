:root {
    --primary: #1565c0;
    --text: #16202e;
    --text-secondary: #566273;
    --inset-top: 44px;
    --inset-bottom: 18px;
    --corner-radius: 0px;
    height: 100%;
    overflow: hidden;
    background: #d9dfe8;
}

/* The body is the phone. Its transform confines modals, which attach to it with position: fixed. */
body {
    height: 100%;
    margin: 0;
    transform: translateZ(0);
    color: var(--text);
    font-family: Poppins-Regular, sans-serif;
    font-synthesis: none;
}
body > div {
    position: absolute;
    inset: 0;
    overflow: clip;
    border-radius: var(--corner-radius);
    transform: translateZ(0);
}
body > div:empty {
    pointer-events: none;
}
#root {
    display: flex;
    background: var(--primary);
}
#system {
    z-index: 1;
    pointer-events: none;
}

/* react-native-safe-area-context reads the insets from the padding of a hidden probe element. */
body > div[style*="safe-area-inset"] {
    padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A FlashList with no size mounts every row, so a covered screen keeps its layout. */
#root [style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

/* A phone shows neither scrollbars nor the browser's focus ring on a text input. */
body > div * {
    scrollbar-width: none;
}
body > div :is(input, textarea) {
    outline: none;
}

@media (min-width: 800px) {
    :root {
        --corner-radius: 32px;
        display: grid;
        place-items: center;
    }
    body {
        width: 390px;
        height: min(844px, 100vh - 32px);
        margin-right: 372px;
        border-radius: var(--corner-radius);
        box-shadow:
            0 0 0 8px #16202e,
            0 24px 60px #16202e55;
    }
}
