.map {
    position: absolute;
    inset: 0;
    overflow: clip;
    isolation: isolate;
    background: #e6ebf1;
}
.map svg {
    width: 100%;
    height: 100%;
}
.map[data-interactive="true"] svg {
    cursor: grab;
    touch-action: none;
}
.map polyline {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
}
.map-route-casing {
    stroke: #fff;
    stroke-width: 8;
}
.map-route {
    stroke: var(--primary);
    stroke-width: 4;
}

.map-marker {
    position: absolute;
    display: grid;
    place-items: center;
    border-radius: 50%;
    translate: -50% -50%;
}
.map-marker[role="button"] {
    cursor: pointer;
}
.map-marker span {
    display: grid;
    place-items: center;
    width: 20px;
    height: 20px;
    border: 2px solid #fff;
    border-radius: 50%;
    background: var(--marker-color, var(--primary));
    box-shadow: 0 1px 4px #16202e40;
    color: #fff;
    font: 11px Poppins-SemiBold;
}
.map-marker span::after {
    content: attr(data-label);
}
.map-marker-person {
    z-index: 1;
    width: 50px;
    height: 50px;
    background: color-mix(in srgb, var(--marker-color) 20%, transparent);
}
.map-marker-person span {
    width: 31px;
    height: 31px;
    border-width: 3px;
    font-size: 12px;
}
.map-marker-pin {
    translate: -50% -120%;
}
.map-marker-pin span {
    width: 28px;
    height: 28px;
    border-radius: 50% 50% 0;
    rotate: 45deg;
}
.map-marker-pin span::after {
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: #fff;
}

.map-zoom {
    position: absolute;
    top: 12px;
    right: 12px;
    z-index: 2;
    display: grid;
    overflow: hidden;
    border-radius: 10px;
    box-shadow: 0 1px 4px #16202e30;
}
.map-zoom button {
    width: 34px;
    height: 34px;
    border: 0;
    background: #fff;
    color: var(--text);
    font: 18px Poppins-Regular;
    cursor: pointer;
}
