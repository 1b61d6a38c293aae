const SHELF_COUNT = 5;
const PRODUCTS = [
    { name: "TEA", color: "#B3261E", width: 170, height: 250, corner: 8, price: 120 },
    { name: "OIL", color: "#E9A820", width: 130, height: 320, corner: 44, price: 165 },
    { name: "ATTA", color: "#D9772B", width: 230, height: 290, corner: 28, price: 260 },
    { name: "SOAP", color: "#2F8F6B", width: 190, height: 150, corner: 16, price: 38 },
    { name: "COFFEE", color: "#5B3423", width: 180, height: 220, corner: 34, price: 210 },
    { name: "SALT", color: "#2563A8", width: 160, height: 235, corner: 20, price: 28 },
    { name: "JAM", color: "#8E2463", width: 140, height: 180, corner: 36, price: 85 },
];

const fillShape = (context, fillStyle, ...roundRect) => {
    context.fillStyle = fillStyle;
    context.beginPath();
    context.roundRect(...roundRect);
    context.fill();
};

const fillLabel = (context, text, color, fontSize, x, y) => {
    context.fillStyle = color;
    context.font = `${fontSize}px Poppins-SemiBold, sans-serif`;
    context.fillText(text, x, y);
};

const createGradient = (context, line, stops) => {
    const gradient = context.createLinearGradient(...line);
    stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
    return gradient;
};

const drawProduct = (context, { name, color, width, height, corner }, left, bottom) => {
    const top = bottom - height;
    const outline = [left, top, width, height, [corner, corner, 8, 8]];
    const highlight = createGradient(
        context,
        [left, 0, left + width, 0],
        ["#0003", "#fff4", "#fff0", "#0001", "#0005"],
    );
    fillShape(context, "#0004", left + 14, top + 10, width, height - 10, corner);
    fillShape(context, color, ...outline);
    fillShape(context, "#0004", left + corner / 2, top, width - corner, 22, 6);
    fillShape(context, "#FFF8E7", left + 12, top + height * 0.3, width - 24, height * 0.36, 18);
    fillShape(context, "#FFF8", left + width * 0.25, bottom - height * 0.22, width / 2, 9, 4);
    fillLabel(context, name, color, width / 5, left + width / 2, top + height * 0.49);
    fillShape(context, highlight, ...outline);
};

const drawRow = (context, top, rowHeight, firstProductIndex) => {
    const { width } = context.canvas;
    const boardTop = top + rowHeight - 56;
    const wall = createGradient(context, [0, top, 0, boardTop], ["#4A4036", "#A99A86", "#C9BCA8"]);
    fillShape(context, wall, 0, top, width, rowHeight);
    fillShape(context, "#ECEAE4", 0, boardTop, width, 56);

    for (let left = -40, index = firstProductIndex; left < width; index += 1) {
        const product = PRODUCTS[index % PRODUCTS.length];
        fillShape(context, "#FFD83D", left + 70, boardTop + 6, 120, 44, 4);
        fillLabel(context, `₹${product.price}`, "#222", 32, left + 130, boardTop + 30);
        for (let facing = 0; facing < 2 + (index % 2); facing += 1) {
            drawProduct(context, product, left, boardTop);
            left += product.width + 10;
        }
        left += 24;
    }
};

/** Draws a shop shelf on `canvas`. Each `sceneIndex` arranges the products differently. */
export const drawShelf = (canvas, sceneIndex) => {
    const context = canvas.getContext("2d");
    const rowHeight = canvas.height / SHELF_COUNT;
    context.textAlign = "center";
    context.textBaseline = "middle";
    for (let rowIndex = 0; rowIndex < SHELF_COUNT; rowIndex += 1) {
        drawRow(context, rowIndex * rowHeight, rowHeight, sceneIndex * 2 + rowIndex * 3);
    }
};
