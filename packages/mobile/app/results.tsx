export { ResultsView as default } from "@/features/results/components/ResultsView";
