import { CarChangeForm } from "../components/carChanges/CarChangeForm.js";
import { Page } from "../components/Page.js";

export const CarChangeFormScreen = ({ route: { params } }) => (
  <Page back title={params.change ? "Edit change" : "Mark a change to the car"}>
    <CarChangeForm {...params} />
  </Page>
);
