export { StationResultsView as default } from "@/features/results/components/StationResultsView";
