.panel {
    position: absolute;
    inset: 0;
    z-index: 2;
    overflow-y: auto;
    padding: 48px 16px 16px;
    background: #d9dfe8;
    font-size: 13px;
}
.panel-handle {
    position: absolute;
    top: 9px;
    left: calc(50% - 46px);
    z-index: 3;
    width: 92px;
    height: 26px;
    border: 0;
    border-radius: 13px;
    background: #16202e;
    color: #fff;
    font: 11px Poppins-Medium;
    cursor: pointer;
}

.panel section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    margin-bottom: 10px;
    padding: 12px 14px;
    border-radius: 16px;
    background: #fff;
}
.panel h2 {
    margin: 0;
    font: 14px Poppins-SemiBold;
}
.panel p,
.panel small {
    margin: 0;
    color: var(--text-secondary);
    font-size: 12px;
}
.panel a {
    color: var(--primary);
}
.panel label,
.panel-login {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}
.panel :is(button, select),
.panel ::file-selector-button {
    min-height: 30px;
    padding: 0 10px;
    border: 1px solid #c5cdd9;
    border-radius: 9px;
    background: #fff;
    color: var(--text);
    font: 13px Poppins-Medium;
    cursor: pointer;
}
.panel :is(select, input[type="file"]) {
    width: 156px;
    font-family: Poppins-Regular;
}
.panel ::file-selector-button {
    width: 100%;
}
.panel input[type="checkbox"] {
    width: 18px;
    height: 18px;
    accent-color: var(--primary);
}
.panel button:hover {
    border-color: var(--primary);
}
.panel button[aria-pressed="true"] {
    border-color: var(--primary);
    background: var(--primary);
    color: #fff;
}
.panel button[aria-pressed="true"] small {
    color: inherit;
}
.panel [role="alert"] {
    color: #c62828;
}
.panel-buttons {
    display: flex;
    gap: 6px;
}
.panel-buttons > * {
    flex: auto;
}

@media (min-width: 800px) {
    .panel {
        inset: -8px auto -8px calc(100% + 32px);
        width: 340px;
        background: none;
        padding: 0;
    }
}
