import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { selectUnplacedCarts } from "../Services/field/unplacedCarts";
import { useAccount } from "./ServicesContext";

/** Returns `selector(cart)`, and renders again only when that value changes. */
export const useCart = selector => {
    const { drafts, orders } = useAccount();
    return useStore(drafts.store, () => selector(orders.getCart()));
};

export const useCartLines = () => useCart(({ lines }) => lines);

export const useCartLine = itemId =>
    useCart(({ lines }) => lines.find(line => line.itemId === itemId));

export const useUnplacedCarts = () =>
    useStore(useAccount().drafts.store, useShallow(selectUnplacedCarts));
