:root {
    --primary: #1565c0;
    --text: #16202e;
    --text-secondary: #566273;
    --inset-top: 44px;
    --inset-bottom: 18px;
    --corner-radius: 0px;
    --frame-margin: 0px;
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

/* react-native-safe-area-context reads the insets from the padding of a hidden probe element,
   and subtracts the distance between the app and the window edge. */
body > div[style*="safe-area-inset"] {
    padding: calc(var(--inset-top) + var(--frame-margin)) 0
        calc(var(--inset-bottom) + var(--frame-margin)) !important;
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
        --frame-margin: max(16px, (100vh - 844px) / 2);
        display: grid;
        place-items: center;
    }
    body {
        width: 390px;
        height: calc(100vh - 2 * var(--frame-margin));
        margin-right: 372px;
        border-radius: var(--corner-radius);
        box-shadow:
            0 0 0 8px #16202e,
            0 24px 60px #16202e55;
    }
}
