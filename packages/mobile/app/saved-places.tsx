export { SavedPlacesView as default } from "@/features/saved-places/components/SavedPlacesView";
