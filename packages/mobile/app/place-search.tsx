export { PlaceSearchView as default } from "@/features/place-search/components/PlaceSearchView";
