import { Component } from "react";
import ErrorState from "../../Components/ErrorState";
import BrandFrame from "./BrandFrame";

/** Keeps a rendering error from ending the process, in which tracking and uploads also run. */
class CrashBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <BrandFrame>
                <ErrorState
                    isCompact
                    title="Something went wrong"
                    message="Your saved work is safe on this phone."
                    onRetry={() => this.setState({ hasError: false })}
                />
            </BrandFrame>
        );
    }
}

export default CrashBoundary;
