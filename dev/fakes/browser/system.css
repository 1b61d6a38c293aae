.status-bar {
    position: absolute;
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    gap: 8px;
    height: var(--inset-top);
    padding: 4px 24px 0;
    box-sizing: border-box;
    color: #fff;
    font: 14px Poppins-SemiBold;
}
.status-bar > :first-child {
    flex: 1;
}
.home-indicator {
    position: absolute;
    bottom: 7px;
    left: calc(50% - 60px);
    width: 120px;
    height: 4px;
    border-radius: 2px;
    background: #16202e38;
}

.system-scrim {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: flex-end;
    background: #0c142180;
    pointer-events: auto;
}
.system-sheet {
    flex: 1;
    min-width: 0;
    padding: 20px 16px calc(16px + var(--inset-bottom));
    border-radius: 24px 24px 0 0;
    background: #f0f1f4;
    font-family: system-ui, sans-serif;
}
.system-sheet h2 {
    margin: 0 0 16px;
    font-size: 18px;
}
.system-summary {
    display: flex;
    gap: 12px;
    padding: 12px;
    border-radius: 16px;
    background: #fff;
    font-size: 14px;
    overflow-wrap: anywhere;
}
.system-summary p {
    max-height: 45vh;
    margin: 2px 0 0;
    overflow: hidden;
    color: var(--text-secondary);
    white-space: pre-wrap;
}
.system-actions {
    display: grid;
    gap: 8px;
    margin-top: 12px;
}
.system-actions > * {
    padding: 14px;
    border: 0;
    border-radius: 14px;
    background: #fff;
    color: var(--primary);
    font:
        600 15px system-ui,
        sans-serif;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}
.system-notification {
    position: absolute;
    inset: var(--inset-top) 10px auto;
    border-radius: 16px;
    box-shadow: 0 8px 28px #16202e55;
    font-family: system-ui, sans-serif;
}

.camera-canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
}

.calendar-month {
    display: flex;
    align-items: center;
    justify-content: space-between;
    font: 16px Poppins-Medium;
}
.calendar-grid {
    display: grid;
    grid-template: 24px repeat(6, 42px) / repeat(7, 1fr);
    place-items: center;
}
.calendar-grid small {
    color: var(--text-secondary);
    font-size: 12px;
}
.calendar-grid button {
    width: 40px;
    height: 40px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: none;
    color: inherit;
    font: 14px Poppins-Medium;
    cursor: pointer;
}
.calendar-grid button[aria-current] {
    box-shadow: inset 0 0 0 1px var(--primary);
}
.calendar-grid button[aria-pressed="true"] {
    background: var(--primary);
    color: #fff;
}
.calendar-grid button:disabled {
    opacity: 0.3;
    cursor: default;
}
